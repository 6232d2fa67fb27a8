/** Tells clubs of the same name apart, and gives away nothing about them. Members find it on the club's page. */
export const clubCode = ({ id }: { id: string }) => id.slice(0, 4).toUpperCase();

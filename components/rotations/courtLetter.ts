/** A rotation's courts have letters, since its "Court 1" would be taken for the club's. */
export const courtLetter = (court: number) => String.fromCharCode('A'.charCodeAt(0) + court - 1);

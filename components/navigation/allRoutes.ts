/** Every route. On the web, this and whatever only it needs make up the last script. */
export const allRoutes = require.context('../../app', true, /\.tsx$/);

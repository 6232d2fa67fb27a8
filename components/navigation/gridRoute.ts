/** The Courts tab. On the web it has a script of its own, so that a link to it does not wait for every screen. */
export const gridRoute = require.context('../../app', true, /\(tabs\)\/courts\.tsx$/);

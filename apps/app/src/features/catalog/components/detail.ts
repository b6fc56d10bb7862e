export { About } from './about';
export { Franchise } from './franchise';
export { Backdrop, Hero } from './hero';
export { Sources } from './sources';
export { WatchLinks } from './watch-links';

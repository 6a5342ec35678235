export { access } from './access';
export { audio } from './audio';
export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { home } from './home';
export { notifications } from './notifications';
export { profile } from './profile';

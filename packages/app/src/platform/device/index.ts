/** Names the phone's model, so that a user can tell their devices apart. */
export { deviceHeaders } from './deviceHeaders';

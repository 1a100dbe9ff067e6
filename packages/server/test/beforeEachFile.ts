import { waitOutMidnight } from './midnight';

await waitOutMidnight();

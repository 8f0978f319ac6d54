export {EmptyLog} from './EmptyLog';

export {Light} from './Light';

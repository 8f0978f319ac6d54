export {Legal} from './Legal';

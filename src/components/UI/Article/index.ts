export {Article} from './Article';

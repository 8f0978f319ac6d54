export {Sounds} from './Sounds';

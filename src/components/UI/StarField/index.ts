export {StarField} from './StarField';

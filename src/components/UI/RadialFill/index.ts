export {RadialFill} from './RadialFill';

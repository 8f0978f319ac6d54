export {SliderRow} from './SliderRow';

export {PercentSlider} from './PercentSlider';

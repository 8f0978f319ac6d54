export {SegmentedControl} from './SegmentedControl';

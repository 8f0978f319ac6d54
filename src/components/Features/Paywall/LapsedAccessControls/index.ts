export {LapsedAccessControls} from './LapsedAccessControls';

export {PlanPicker} from './PlanPicker';

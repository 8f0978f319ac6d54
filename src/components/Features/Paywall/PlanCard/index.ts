export {PlanCard} from './PlanCard';

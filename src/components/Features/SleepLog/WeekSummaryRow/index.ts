export {WeekSummaryRow} from './WeekSummaryRow';

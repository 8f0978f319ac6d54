export {WeekNavigator} from './WeekNavigator';

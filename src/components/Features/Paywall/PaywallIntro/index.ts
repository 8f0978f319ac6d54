export {PaywallIntro} from './PaywallIntro';

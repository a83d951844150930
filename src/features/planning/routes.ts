import { PlannerScreen } from './PlannerScreen';
import { WorkloadScreen } from './WorkloadScreen';

export const screens = { Planner: () => PlannerScreen, Workload: () => WorkloadScreen };
export const forms = {};

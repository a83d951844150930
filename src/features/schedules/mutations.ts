export * from './meetingMutations';
export * from './partMutations';

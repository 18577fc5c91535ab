// Loaded as one piece, so that a student who has pressed Start needs nothing more from the network.
export { AttemptScreen } from './attempt/AttemptScreen';
export { ExamScreen } from './ExamScreen';

// On a phone, a covered screen keeps its size.
export { Fragment as WhileShown } from 'react';

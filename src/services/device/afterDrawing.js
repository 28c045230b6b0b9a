// A phone's storage answers in a later task, so a change is drawn before what follows it anyway.
export const afterDrawing = (work) => work();

// A browser's storage answers within the tap's own task, which must end before anything is drawn.
// A timer, unlike an animation frame, also fires in a tab that she has just left.
export const afterDrawing = (work) => setTimeout(work);

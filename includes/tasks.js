/** Ends the current JavaScript task, so that pending input events run before the caller resumes. */
export function yieldToEventLoop() {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns `enqueueTask(runTask)`, which runs async tasks one at a time in call order. */
export function createTaskQueue() {
    let lastTask = Promise.resolve();
    return (runTask) => {
        lastTask = lastTask.then(runTask, runTask);
        return lastTask;
    };
}

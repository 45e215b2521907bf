const cleanupTasks: (() => unknown)[] = [];

/** Tasks run in reverse order of registration. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.unshift(task);
}

export async function runCleanup(): Promise<void> {
  for (const runTask of cleanupTasks.splice(0)) await runTask();
}

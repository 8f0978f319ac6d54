import {useRef, useState} from 'react';

/** Runs one task at a time and drops the others, so that a double tap acts once. */
export function useExclusiveTask<TaskName extends string>() {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [runningTaskName, setRunningTaskName] = useState<TaskName | null>(null);

  function runTask(taskName: TaskName, task: () => Promise<void>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningTaskName(taskName);
    void task().finally(() => {
      isRunningRef.current = false;
      setRunningTaskName(null);
    });
  }

  return {runningTaskName, runTask};
}

import { useCallback } from 'react';
import { useDocuments } from './StorageContext';
import { useStore } from './useStore';

export function useLessonProgress() {
  const store = useDocuments().lessonProgress;
  const entries = useStore(store);

  const recordAttempt = useCallback(
    (lessonId, score) =>
      store.update((list) => {
        const previous = list.find((entry) => entry.lessonId === lessonId);
        const bestScore = Math.max(score, previous?.bestScore ?? 0);
        const entry = { lessonId, bestScore, completed: true, updatedAt: new Date().toISOString() };
        return [...list.filter((other) => other !== previous), entry];
      }),
    [store]
  );

  return {
    completedCount: entries.length,
    findProgress: (lessonId) => entries.find((entry) => entry.lessonId === lessonId),
    recordAttempt,
  };
}

/** The SchoolProgress for tests. Change `available`, `refuses` or `delayMs` at any time. */
export function fakeSchool({ available = true, refuses = false, delayMs = 0 } = {}) {
  const answer = async () => {
    if (school.delayMs === Infinity) await new Promise(() => {});
    if (school.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, school.delayMs));
    if (school.refuses) throw new Error('The school refused.');
  };
  const school = {
    available,
    refuses,
    /** Infinity never answers. */
    delayMs,
    reports: [],
    isAvailable: async () => school.available && !school.refuses,
    declareActivities: answer,
    report: async (assignmentId, learnerId, accuracy, status) => {
      await answer();
      if (school.available) school.reports.push({ assignmentId, learnerId, accuracy, status });
    },
  };
  return school;
}

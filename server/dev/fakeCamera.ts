import type { Illustration, Subject } from "./illustrations/loadIllustrations.ts";

export interface FakeCamera {
  /** Returns the subject's next JPEG. Without `subject`, finished work of any trade. */
  takePhoto(subject?: Subject): Buffer;
}

export function createFakeCamera(illustrations: Illustration[]): FakeCamera {
  const shotCounts = new Map<Subject | undefined, number>();
  return {
    takePhoto(subject) {
      const candidates = illustrations.filter((illustration) =>
        subject ? illustration.subject === subject : illustration.subject !== "portrait",
      );
      const shotCount = shotCounts.get(subject) ?? 0;
      shotCounts.set(subject, shotCount + 1);
      const illustration = candidates[shotCount % candidates.length];
      if (!illustration) throw new Error(`No illustration has the subject "${subject}"`);
      return illustration.photo;
    },
  };
}

import { parseWorkerLink } from "./parseWorkerLink";

const WORKER_ID = "0b9c1c1e-55a7-4d0e-9a53-2f6f3f0a7c11";

it.each([
  `https://usta.example/w/${WORKER_ID}`,
  `https://usta.example/w/${WORKER_ID}/?utm_source=telegram`,
  `HTTPS://USTA.EXAMPLE/W/${WORKER_ID.toUpperCase()}`,
  `yaqinusta://w/${WORKER_ID}`,
])("reads the worker's id from %s", (url) => {
  expect(parseWorkerLink(url)).toBe(WORKER_ID);
});

it.each(["yaqinusta://", "https://usta.example/join", "https://usta.example/w/../account"])(
  "ignores %s",
  (url) => expect(parseWorkerLink(url)).toBeNull(),
);

import { truncateEnd, truncateMiddle } from "@/domain/truncation";

test.each([
  ["Essay plan", "Essay plan"],
  ["Essay outline", "Essay…"],
  ["Lab notes 2", "Lab notes…"],
  ["Thermodynamics", "Thermodyn…"],
  ["📚📚📚📚📚📚", "📚📚📚📚…"],
  ["a📚📚📚📚📚", "a📚📚📚📚…"],
])("truncateEnd fits %s in 10 characters as %s", (text, expected) => {
  expect(truncateEnd(text, 10)).toBe(expected);
});

test.each([
  ["Physics II", "Physics II"],
  ["Chemistry 101", "Chemis…101"],
  ["📚📚📚📚📚📚", "📚📚📚…📚"],
])("truncateMiddle fits %s in 10 characters as %s", (text, expected) => {
  expect(truncateMiddle(text, 10, 3)).toBe(expected);
});

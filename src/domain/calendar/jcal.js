// ical.js parses to jCal (RFC 7265): a component is [name, properties, subcomponents], and a property is
// [name, parameters, type, ...values]. Events are read in this form because ICAL.Component searches the whole file
// for every date whose TZID has no VTIMEZONE.

/** Loads ical.js on first use, which keeps it out of the app's start-up. */
export function loadIcal() {
  return require("ical.js");
}

export function getComponentName([name]) {
  return name;
}

export function listProperties([, properties], name) {
  return properties.filter(([propertyName]) => propertyName === name);
}

export function findProperty([, properties], name) {
  return properties.find(([propertyName]) => propertyName === name);
}

/** Returns the first value of the named property, or undefined. */
export function findValue(component, name) {
  return findProperty(component, name)?.[3];
}

/**
 * Returns the source text of each event, to-do and time zone in a file. Parsing them one by one lets the caller pause
 * in a large file and skip a malformed entry. A component with no END yields only its BEGIN line, which fails to parse.
 */
export function splitComponents(text) {
  const sources = [];
  let startIndex = null;

  for (const match of text.matchAll(/^(BEGIN|END):(?:VEVENT|VTODO|VTIMEZONE)/gim)) {
    const [line, keyword] = match;
    if (keyword.toUpperCase() === "BEGIN") {
      sources.push(line);
      startIndex = match.index;
    } else if (startIndex !== null) {
      sources[sources.length - 1] = text.slice(startIndex, match.index + line.length);
      startIndex = null;
    }
  }
  return sources;
}

/** Returns the jCal of one component, or throws. ical.js misreads a lone CR and spaces at the end of a value. */
export function parseComponent(source) {
  const contentLines = source.replace(/\r\n?/g, "\n").split(/\n(?![ \t])/);
  return loadIcal().parse(contentLines.map((line) => line.trimEnd()).join("\n"));
}

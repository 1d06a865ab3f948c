/** A queue as version 1.0.0 stored it: a run, course figures, and a refused void. Never regenerate this text. */
export const QUEUE_V1_TEXT =
  '{"version":1,"value":{"uploads":[' +
  '{"type":"run","trial":{"id":"trial-1","discipline":"agility","level":1,"sizeCategory":"M"},"competitor":{"entryId":"entry-1","bib":1,"dogName":"Ária","handlerName":"Rui Matos"},"run":{"faults":1,"refusals":0,"timeSeconds":38.2,"manualOutcome":null},"id":"upload-1","confirmedAt":"2027-03-13T10:01:00.000Z","syncState":"local","refusalCode":null},' +
  '{"type":"figures","trial":{"id":"trial-1","discipline":"agility","level":1,"sizeCategory":"M"},"figures":{"courseLengthM":160,"sctSeconds":40,"mctSeconds":72},"id":"upload-2","confirmedAt":"2027-03-13T10:02:00.000Z","syncState":"local","refusalCode":null},' +
  '{"type":"run","trial":{"id":"trial-1","discipline":"agility","level":1,"sizeCategory":"M"},"competitor":{"entryId":"entry-2","bib":2,"dogName":"Bóris","handlerName":null},"run":null,"id":"upload-3","confirmedAt":"2027-03-13T10:03:00.000Z","syncState":"refused","refusalCode":"RUN_START_LIST_UNPUBLISHED"}' +
  '],"clock":{"offsetMs":0,"floorMs":1804932180000}}}';

/** Ends inside the third upload. */
export const TRUNCATED_QUEUE_TEXT = QUEUE_V1_TEXT.slice(0, QUEUE_V1_TEXT.indexOf('"upload-3"'));

import type { SampleStory } from "../sample-types"

export const GERMAN_STORY: SampleStory = {
  language: "de",
  title: ["Der letzte Zug nach Winterau", "The Last Train to Winterau"],
  author: "Henrike Aldermoos",
  description: [
    "Ein Bahnwärter, ein Fuchs und ein Zug, der in keinem Fahrplan steht.",
    "A stationmaster, a fox and a train that is in no timetable.",
  ],
  fileName: "der-letzte-zug-nach-winterau.epub",
  chapters: [
    {
      title: ["Gleis zwei", "Platform Two"],
      paragraphs: [
        [
          "Seit elf Jahren hielt in Winterau kein Zug mehr, aber Herr Brandl fegte jeden Morgen den Bahnsteig. Er zog die Uhr auf, goss die Geranien und sagte pünktlich um acht die Verspätungen an. Es gab nie welche, und darauf war er ein wenig stolz.",
          "No train had stopped at Winterau for eleven years, but Mr Brandl swept the platform every morning. He wound the clock, watered the geraniums and announced the delays at eight sharp. There never were any, and he was a little proud of that.",
        ],
        [
          "In der Nacht des ersten Schnees saß ein Fuchs an Gleis zwei. Er saß genau hinter der weißen Linie, wie es die Vorschrift verlangte, und blickte nach Norden. Herr Brandl hatte in seinem Leben viele Reisende gesehen. Er wusste, wie jemand aussieht, der <em>wartet</em>.",
          "On the night of the first snow, a fox was sitting on platform two. It sat just behind the white line, as the regulations required, and looked north. Mr Brandl had seen many travellers in his life. He knew what someone looks like who is <em>waiting</em>.",
        ],
        [
          "„Hier kommt nichts mehr“, sagte er freundlich. Der Fuchs drehte ein Ohr in seine Richtung und blieb sitzen. Da begannen, ganz leise, die Schienen zu singen.",
          "“Nothing comes here any more,” he said kindly. The fox turned one ear towards him and stayed where it was. Then, very softly, the rails began to sing.",
        ],
      ],
    },
    {
      title: ["Eine einfache Fahrt", "A One-Way Ticket"],
      paragraphs: [
        [
          "Der Zug hatte drei Wagen und Fenster wie warmer Honig. Heraus stiegen alle Dinge, die man je auf dieser Strecke vergessen hatte: Regenschirme, einzelne Handschuhe, ein Cello. Sie gingen ordentlich zum Ausgang und verteilten sich im schlafenden Dorf.",
          "The train had three carriages and windows like warm honey. Out stepped all the things that had ever been left behind on that line: umbrellas, single gloves, a cello. They walked to the exit in good order and scattered through the sleeping village.",
        ],
        [
          "Zuletzt kam ein Brief. Herr Brandl erkannte seine eigene Handschrift, vierzig Jahre jünger und voller Mut. Er war an ein Fräulein Marten in der Lindengasse gerichtet, und er war nie angekommen.",
          "Last of all came a letter. Mr Brandl recognised his own handwriting, forty years younger and full of courage. It was addressed to a Miss Marten in Linden Lane, and it had never arrived.",
        ],
        [
          "Der Fuchs stieg ein, und Herr Brandl hob die Kelle. Dann knöpfte er seinen Mantel zu. In der Lindengasse brannte noch Licht, und zum ersten Mal in seinem Leben hatte er eine Verspätung zu melden.",
          "The fox got on, and Mr Brandl gave the signal. Then he buttoned his coat. A light was still burning in Linden Lane, and for the first time in his life he had a delay to report.",
        ],
      ],
    },
  ],
}

import type { SampleStory } from "../sample-types"

export const ITALIAN_STORY: SampleStory = {
  language: "it",
  title: ["Il sarto delle nuvole", "The Tailor of Clouds"],
  author: "Elio Santafiora",
  description: [
    "Un vecchio sarto riceve la cliente più difficile della sua vita.",
    "An old tailor receives the most difficult customer of his life.",
  ],
  fileName: "il-sarto-delle-nuvole.epub",
  chapters: [
    {
      title: ["Lo strappo", "The Tear"],
      paragraphs: [
        [
          "La bottega di Ottavio era la più alta del paese, centododici gradini sopra la piazza. I clienti arrivavano senza fiato, e lui ne approfittava per prendere le misure prima che potessero mentire.",
          "Ottavio’s shop was the highest in the village, a hundred and twelve steps above the square. Customers arrived out of breath, and he took the chance to measure them before they could lie.",
        ],
        [
          "Una mattina di aprile trovò una nuvola sul balcone. Si era impigliata nel campanile e aveva uno strappo lungo un braccio, dal quale perdeva una pioggia sottile sul basilico. Sembrava <em>molto</em> imbarazzata.",
          "One April morning he found a cloud on the balcony. It had snagged on the bell tower and had a tear as long as an arm, through which it was leaking a fine rain onto the basil. It seemed <em>very</em> embarrassed.",
        ],
        [
          "«Succede anche alle stoffe migliori», disse il sarto. Spalancò la finestra, spostò il gatto e la pregò di accomodarsi.",
          "“It happens to the finest fabrics,” said the tailor. He threw open the window, moved the cat and asked it to come in.",
        ],
      ],
    },
    {
      title: ["Il filo d’oro", "The Golden Thread"],
      paragraphs: [
        [
          "Il cotone era troppo pesante e la seta scivolava via. Verso sera Ottavio aprì il cassetto che non apriva mai e prese il filo d’oro avanzato dal vestito da sposa di sua moglie. Cucì tutta la notte, a punti piccolissimi.",
          "Cotton was too heavy and silk slipped away. Towards evening Ottavio opened the drawer he never opened and took out the golden thread left over from his wife’s wedding dress. He sewed all night, in the tiniest stitches.",
        ],
        [
          "All’alba la nuvola si guardò nello specchio, girò su se stessa e uscì senza pagare, come fanno le grandi signore. Lui non se la prese. Da anni non lavorava così bene.",
          "At dawn the cloud looked in the mirror, gave a twirl and left without paying, as great ladies do. He did not mind. He had not worked so well in years.",
        ],
        [
          "Ma da allora, nei pomeriggi d’agosto, una piccola ombra lo accompagna per tutti i centododici gradini. E chi alza gli occhi al tramonto può vedere che ha l’orlo d’oro.",
          "But ever since, on August afternoons, a small shadow has gone with him up all hundred and twelve steps. And anyone who looks up at sunset can see that it has a golden hem.",
        ],
      ],
    },
  ],
}

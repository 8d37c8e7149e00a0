import type { SampleStory } from "../sample-types"

export const SPANISH_STORY: SampleStory = {
  language: "es",
  title: ["El patio de los naranjos", "The Orange Tree Courtyard"],
  author: "Inés Valdemora",
  description: [
    "En el verano más largo, una niña decide vender sombra.",
    "In the longest of summers, a girl decides to sell shade.",
  ],
  fileName: "el-patio-de-los-naranjos.epub",
  chapters: [
    {
      title: ["Se vende sombra", "Shade for Sale"],
      paragraphs: [
        [
          "Aquel verano hizo tanto calor que las campanas sonaban blandas. En todo el pueblo solo quedaba un lugar fresco, el patio de la abuela Remedios, y su nieta Candela, que tenía nueve años y grandes planes, colgó un cartel en la puerta.",
          "That summer it was so hot that the church bells sounded soft. Only one cool place was left in the whole village, Grandmother Remedios’s courtyard, and her granddaughter Candela, who was nine and had great plans, hung a sign on the door.",
        ],
        [
          "La sombra del limonero costaba una moneda; la de los naranjos, dos. Pero nadie llevaba dinero a la hora de la siesta, así que la niña aceptó cobrar en historias, siempre que fueran <em>casi</em> verdaderas.",
          "The shade of the lemon tree cost one coin; that of the orange trees, two. But nobody carried money at siesta time, so the girl agreed to be paid in stories, as long as they were <em>almost</em> true.",
        ],
        [
          "El cartero pagó con un naufragio. La maestra, con un novio trapecista. El alcalde intentó pagar con un discurso y tuvo que sentarse al sol.",
          "The postman paid with a shipwreck. The teacher, with a sweetheart who flew the trapeze. The mayor tried to pay with a speech and had to sit in the sun.",
        ],
      ],
    },
    {
      title: ["La cosecha", "The Harvest"],
      paragraphs: [
        [
          "La lluvia llegó en octubre y se llevó a los clientes. Candela hizo las cuentas: no había ganado nada. La abuela, que cuidaba los geranios, le aconsejó esperar al invierno, porque los árboles lo oyen todo y no desperdician ni una palabra.",
          "The rain came in October and took the customers away. Candela did her accounts: she had earned nothing. Her grandmother, who was tending the geraniums, advised her to wait for winter, because trees hear everything and never waste a word.",
        ],
        [
          "En enero abrió la primera naranja. Sabía a sal y a madera mojada, y al tercer gajo oyó claramente las gaviotas. La segunda le dio un vértigo delicioso, como de circo.",
          "In January she opened the first orange. It tasted of salt and wet timber, and at the third segment she distinctly heard gulls. The second gave her a delicious dizziness, like a circus.",
        ],
        [
          "En la rama más alta quedaba una, pequeña y muy dulce, que hablaba de una niña con grandes planes. —¿Y esta quién la contó? —preguntó Candela. La abuela siguió barriendo, sin dejar de sonreír.",
          "On the highest branch one was left, small and very sweet, that told of a girl with great plans. “And who told this one?” asked Candela. Her grandmother went on sweeping, smiling all the while.",
        ],
      ],
    },
  ],
}

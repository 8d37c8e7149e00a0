import type { SampleStory } from "../sample-types"

export const ARABIC_STORY: SampleStory = {
  language: "ar",
  title: ["صانعة الفوانيس", "The Lantern Maker"],
  author: "سلمى الريحاوي",
  description: [
    "حكاية نجمة ضلّت طريقها في أزقة المدينة القديمة.",
    "The tale of a star that lost its way in the alleys of the old city.",
  ],
  fileName: "saniat-al-fawanis.epub",
  chapters: [
    {
      title: ["زائرة في الليل", "A Visitor in the Night"],
      paragraphs: [
        [
          "في آخر سوق النحّاسين دكّان صغير تصنع فيه مريم الفوانيس. كانت تقول إن لكل ضوء بيتًا يناسبه، وإن عملها ليس إلا بناء البيوت.",
          "At the far end of the coppersmiths’ market is a small shop where Maryam makes lanterns. She used to say that every light has a house that suits it, and that her work was nothing more than building houses.",
        ],
        [
          "وذات ليلة سمعت طرقًا خفيفًا على الباب. فتحته فوجدت على العتبة نجمة بحجم حبّة المشمش، ترتجف من البرد. كانت قد انحنت لترى صورتها في البئر، فسقطت.",
          "One night she heard a light knock at the door. She opened it and found on the step a star the size of an apricot, shivering with cold. It had leaned over to see its reflection in the well, and fallen.",
        ],
        [
          "لم تسألها مريم عن شيء، فالضيف لا يُسأل قبل ثلاثة أيام. وضعتها قرب إبريق الشاي، وأخرجت أجمل ما عندها من الزجاج الأزرق.",
          "Maryam asked it nothing, for a guest is not questioned until three days have passed. She set it beside the teapot and brought out the finest blue glass she had.",
        ],
      ],
    },
    {
      title: ["طريق العودة", "The Way Home"],
      paragraphs: [
        [
          "صنعت لها سبعة فوانيس، لكن النجمة كانت تزداد شحوبًا في كل واحد منها. عندئذ فهمت مريم أن بعض الأضواء لا يسعها بيت، مهما كان جميلًا.",
          "She made it seven lanterns, but the star grew paler in each one. Then Maryam understood that some lights cannot be held by any house, however beautiful.",
        ],
        [
          "فصنعت فانوسًا ثامنًا من ورق رقيق، وصعدت به إلى السطح. وحين هبّت ريح الفجر فتحت يديها، فارتفع فوق القباب والنخيل حتى صار نقطة في السماء.",
          "So she made an eighth lantern of thin paper and carried it up to the roof. When the dawn wind rose she opened her hands, and it climbed above the domes and the palms until it was a dot in the sky.",
        ],
        [
          "ومنذ تلك الليلة لا يضلّ أحد طريقه إلى الدكّان. يكفي أن تسأل عنه، فيقول لك الناس: امشِ حتى تصير النجمة الصغيرة فوق رأسك، ثم اطرق الباب.",
          "Since that night, nobody has lost their way to the shop. You need only ask, and people will tell you: walk until the little star is over your head, then knock.",
        ],
      ],
    },
  ],
}

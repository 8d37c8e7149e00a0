import type { SampleStory } from "../sample-types"

export const JAPANESE_STORY: SampleStory = {
  language: "ja",
  title: ["月夜の郵便局", "The Moonlight Post Office"],
  author: "水瀬 灯子",
  description: [
    "満月の夜にだけ開く、山の小さな郵便局の物語。",
    "The story of a small mountain post office that opens only under a full moon.",
  ],
  fileName: "tsukiyo-no-yubinkyoku.epub",
  chapters: [
    {
      title: ["宛先のない手紙", "A Letter with No Address"],
      paragraphs: [
        [
          "<ruby>峠<rt>とうげ</rt></ruby>の郵便局は、満月の夜にだけ開く。<ruby>千尋<rt>ちひろ</rt></ruby>がそのことを知ったのは、最終バスに乗り遅れた秋の晩だった。すすきの向こうに、小さな明かりがひとつ見えた。",
          "The post office on the mountain pass opens only on nights of the full moon. Chihiro learned this one autumn evening when she missed the last bus. Beyond the silver grass she could see one small light.",
        ],
        [
          "窓口には、眼鏡をかけた年寄りの<ruby>兎<rt>うさぎ</rt></ruby>が座っていた。「出しそびれた手紙をお持ちですね」と兎は言った。千尋は思わず<ruby>鞄<rt>かばん</rt></ruby>を押さえた。",
          "At the counter sat an elderly rabbit in spectacles. “I see you have a letter you never managed to send,” said the rabbit. Without thinking, Chihiro put a hand on her bag.",
        ],
        [
          "それは三年前、祖父に書いた手紙だった。切手を買いに行くのを一日延ばしているうちに、宛先のほうが遠くへ行ってしまったのだ。",
          "It was a letter she had written to her grandfather three years before. While she put off buying a stamp from one day to the next, he had gone somewhere too far away.",
        ],
      ],
    },
    {
      title: ["銀色の消印", "The Silver Postmark"],
      paragraphs: [
        [
          "兎は手紙を<ruby>秤<rt>はかり</rt></ruby>にのせた。「ずいぶん重くなりましたね。長く持ち歩くと、みなこうなります」。料金は、どんぐり二つだった。",
          "The rabbit placed the letter on the scales. “It has grown rather heavy. They all do when you carry them for long.” The postage was two acorns.",
        ],
        [
          "銀色の<ruby>消印<rt>けしいん</rt></ruby>が押されると、封筒はひとりでに折れて一羽の<ruby>鶴<rt>つる</rt></ruby>になり、杉の上を越えて、月のほうへ飛んでいった。",
          "When the silver postmark was stamped, the envelope folded itself into a crane, rose over the cedars and flew away towards the moon.",
        ],
        [
          "翌朝、家に帰ると、長いあいだ実をつけなかった祖父の<ruby>柿<rt>かき</rt></ruby>の木に、実がひとつなっていた。返事の短い人だった、と千尋は笑った。",
          "When she got home the next morning, her grandfather’s persimmon tree, bare for so long, bore a single fruit. He always did keep his replies short, Chihiro thought, and laughed.",
        ],
      ],
    },
  ],
}

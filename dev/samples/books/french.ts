import type { SampleStory } from "../sample-types"

const ISLAND_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300" viewBox="0 0 600 300">
<rect width="600" height="300" rx="10" fill="#e9dfc8"/><circle cx="140" cy="96" r="42" fill="#dd9a4c"/>
<path d="M250 190q70-66 150-62t150 62z" fill="#5d7f78"/>
<path d="M370 134v-34l28-24 28 24v34z" fill="#faf4e6"/><path d="M362 103l36-33 36 33z" fill="#b5532f"/>
<path d="M392 112h12v22h-12z" fill="#17384a"/><path d="M0 186h600v104q0 10-10 10H10q-10 0-10-10z" fill="#17384a"/>
<path d="M150 300q150-44 170-70t66-44h18q-50 20-58 48t-96 66z" fill="#d8c49a"/>
<path d="M50 220q15-10 30 0t30 0 30 0M430 250q15-10 30 0t30 0 30 0" fill="none" stroke="#8fb5b5" stroke-width="3"/>
</svg>`

export const FRENCH_STORY: SampleStory = {
  language: "fr",
  title: ["La Gardienne des marées", "The Keeper of the Tides"],
  author: "Maëlle Corvellec",
  description: [
    "Une île, une valise et sept minutes de retard sur la mer.",
    "An island, a suitcase and a sea that runs seven minutes late.",
  ],
  fileName: "la-gardienne-des-marees.epub",
  chapters: [
    {
      title: ["La valise bleue", "The Blue Suitcase"],
      illustration: {
        svg: ISLAND_SVG,
        caption: ["L’île de Kervran, à marée basse.", "The island of Kervran at low tide."],
      },
      footnote: [
        "Partie du rivage que la mer couvre et découvre à chaque marée.",
        "The part of the shore that the sea covers and uncovers with every tide.",
      ],
      paragraphs: [
        [
          "Solène arriva à Kervran un mardi d’octobre, à l’heure où la mer consent à rendre la route. Elle portait un manteau trop léger, une clé qui n’était pas encore la sienne et la lettre d’un notaire. Sa grand-mère lui laissait une maison, onze poules et, selon les termes exacts du testament, <em>le soin des marées</em>.",
          "Solène came to Kervran on a Tuesday in October, at the hour when the sea agrees to give back the road. She had a coat that was too thin, a key that was not yet hers and a letter from a notary. Her grandmother had left her a house, eleven hens and, in the exact words of the will, <em>the care of the tides</em>.",
        ],
        [
          'La chaussée traversait l’estran<a epub:type="noteref" class="noteref" href="#note">1</a> sur près de deux kilomètres. De chaque côté, les flaques gardaient des morceaux de ciel, et de petits crabes s’écartaient devant elle avec une politesse inquiète. Elle n’était pas revenue depuis quinze ans. L’île lui parut plus basse que dans son souvenir, comme si le vent avait fini par l’user.',
          'The causeway crossed the foreshore<a epub:type="noteref" class="noteref" href="#note">1</a> for almost two kilometres. On either side the pools held pieces of sky, and small crabs stepped out of her way with anxious politeness. She had not been back for fifteen years. The island seemed lower than she remembered, as if the wind had finally worn it down.',
        ],
        [
          "La maison sentait le sel, la cire et les pommes oubliées. Rien n’avait bougé : ni la bouilloire cabossée, ni le fauteuil tourné vers la fenêtre, ni la grande horloge du couloir, qui n’indiquait pas les heures mais la hauteur de l’eau. Son unique aiguille tremblait un peu, pareille à quelqu’un qui hésite à prendre la parole.",
          "The house smelled of salt, beeswax and forgotten apples. Nothing had moved: not the dented kettle, nor the armchair turned towards the window, nor the tall clock in the hall, which told not the hour but the height of the water. Its single hand trembled a little, like someone unsure whether to speak.",
        ],
        [
          "Elle fit le tour des pièces en ouvrant les volets un à un. Dans la cuisine, le calendrier s’était arrêté en septembre. Dans la chambre, un gilet gris gardait encore la forme de deux épaules. Les poules, que les voisins avaient nourries, la suivaient de fenêtre en fenêtre par le jardin, avec l’air sévère d’un conseil de famille qui n’a pas encore rendu sa décision.",
          "She went through the rooms, opening the shutters one by one. In the kitchen, the calendar had stopped in September. In the bedroom, a grey cardigan still kept the shape of two shoulders. The hens, whom the neighbours had been feeding, followed her through the garden from window to window, with the stern air of a family council that has yet to reach its decision.",
        ],
        [
          "Sous l’escalier, Solène trouva une valise bleue. Elle s’attendait à du linge, peut-être à des photographies. Elle y découvrit quarante-deux carnets, rangés par année et liés avec de la ficelle de pêcheur. Chaque page portait deux colonnes de chiffres. La première donnait l’heure à laquelle la mer devait monter ; la seconde, l’heure à laquelle elle était <em>vraiment</em> venue.",
          "Under the stairs, Solène found a blue suitcase. She expected linen, perhaps photographs. Inside were forty-two notebooks, sorted by year and tied with fishing twine. Every page had two columns of figures. The first gave the time when the sea was due to rise; the second, the time when it had <em>really</em> come.",
        ],
        [
          "Elle lut jusqu’à la nuit, assise par terre, sans ôter son manteau. Pendant des années, les deux colonnes s’accordaient à la minute près. Puis, à partir du treizième carnet, un écart apparaissait, toujours le même, souligné au crayon rouge. Une fois par an, le soir de la grande marée d’automne, la mer avait sept minutes de retard.",
          "She read until nightfall, sitting on the floor, without taking off her coat. For years the two columns agreed to the minute. Then, from the thirteenth notebook onwards, a gap appeared, always the same, underlined in red pencil. Once a year, on the evening of the great autumn tide, the sea was seven minutes late.",
        ],
        [
          "Solène était comptable. Elle savait qu’une erreur qui se répète n’est plus une erreur, mais une habitude, et que derrière chaque habitude se cache quelqu’un. Elle chercha une explication dans les marges, secoua les couvertures, retourna la valise. Il n’en tomba qu’un peu de sable et un billet plié en quatre.",
          "Solène was an accountant. She knew that an error which repeats itself is no longer an error but a habit, and that behind every habit someone is hiding. She searched the margins for an explanation, shook the covers, turned the suitcase over. All that fell out was a little sand and a note folded in four.",
        ],
        [
          "« Ne corrige rien, disait l’écriture penchée de sa grand-mère. Va voir Anselme, et apporte-lui des œufs. » Dehors, l’eau avait déjà repris la route. Il n’y avait plus qu’à allumer le poêle et à attendre le matin.",
          "“Correct nothing,” said her grandmother’s slanting hand. “Go and see Anselme, and take him some eggs.” Outside, the water had already taken back the road. There was nothing left to do but light the stove and wait for morning.",
        ],
      ],
    },
    {
      title: ["Sept minutes", "Seven Minutes"],
      paragraphs: [
        [
          "Anselme habitait à l’autre bout de l’île, dans un ancien hangar à bateaux dont il avait peint la porte en jaune. Il réparait des baromètres que personne ne lui confiait plus. Quand il vit Solène et son panier, il compta les œufs, hocha la tête et mit de l’eau à chauffer, comme si elle était partie la veille.",
          "Anselme lived at the other end of the island, in an old boathouse whose door he had painted yellow. He repaired barometers that nobody brought him any more. When he saw Solène and her basket, he counted the eggs, nodded and put some water on to boil, as though she had only left the day before.",
        ],
        [
          '« Tu as donc ouvert <a href="chapter-1.xhtml">la valise bleue</a>, dit-il. Ta grand-mère pariait que tu mettrais trois jours. Moi, j’avais dit une heure. Tu as toujours été de ces enfants qui soulèvent les pierres pour voir qui habite dessous, et qui les reposent ensuite exactement à leur place. »',
          '“So you have opened <a href="chapter-1.xhtml">the blue suitcase</a>,” he said. “Your grandmother bet that it would take you three days. I said an hour. You were always one of those children who lift up stones to see who lives underneath, and then put them back exactly where they were.”',
        ],
        [
          "Il débarrassa une chaise de ses ressorts et de ses cadrans. Aux murs, une centaine d’instruments annonçaient chacun un temps différent, de la tempête au grand beau. Anselme prétendait que c’était la seule façon honnête de prévoir quelque chose dans ce pays, et qu’au bout de la journée, de toute manière, ils avaient tous eu raison pendant au moins un quart d’heure.",
          "He cleared a chair of its springs and dials. On the walls, a hundred instruments each announced different weather, from stormy to very fair. Anselme claimed that this was the only honest way to forecast anything in these parts, and that by the end of the day, in any case, every one of them had been right for at least a quarter of an hour.",
        ],
        [
          'Solène posa ses questions dans l’ordre. Elle avait vérifié les calculs, consulté <a href="https://example.org/">l’annuaire des marées</a>, tenu compte du vent et de la lune. Rien ne justifiait ces sept minutes. Le vieil homme l’écouta avec le respect que l’on doit aux gens qui se donnent du mal, puis il essuya longuement ses lunettes et regarda vers la chaussée.',
          'Solène asked her questions in order. She had checked the sums, consulted <a href="https://example.org/">the tide tables</a>, allowed for the wind and the moon. Nothing accounted for those seven minutes. The old man listened with the respect owed to people who take trouble, then wiped his glasses for a long time and looked towards the causeway.',
        ],
        [
          "« C’était un soir d’automne, il y a trente ans. Une petite fille avait suivi un chien sur le sable, beaucoup trop loin. Le brouillard est tombé d’un coup. Nous étions tous sur la cale avec nos lampes, et nous savions tous l’heure. Ta grand-mère n’a pas crié. Elle est descendue jusqu’au bord de l’eau, et elle a dit : <em>attends</em>. »",
          "“It was an autumn evening, thirty years ago. A little girl had followed a dog across the sand, much too far. The fog came down all at once. We were all on the slipway with our lamps, and we all knew what time it was. Your grandmother did not shout. She walked down to the water’s edge, and she said: <em>wait</em>.”",
        ],
        [
          "La bouilloire se mit à chanter. Anselme ne se leva pas. Il raconta le silence, les vagues immobiles comme des bêtes à qui l’on a parlé doucement, puis les aboiements, et enfin cette enfant sortie de la brume, une botte à la main, très fâchée d’avoir perdu l’autre. Derrière elle, la mer avait refermé le passage sans un bruit.",
          "The kettle began to sing. Anselme did not get up. He told her about the silence, the waves standing still like animals that have been gently spoken to, then the barking, and at last the child coming out of the mist, one boot in her hand, very cross at having lost the other. Behind her, the sea had closed the way without a sound.",
        ],
        [
          "Solène ne se rappelait ni le brouillard ni les lampes. Mais elle se souvenait d’une botte rouge, seule sur une étagère, que sa grand-mère époussetait chaque dimanche et refusait de jeter. Elle baissa les yeux vers sa tasse vide. Pour la première fois depuis longtemps, elle n’avait <strong>aucune</strong> envie de vérifier quoi que ce soit.",
          "Solène remembered neither the fog nor the lamps. But she did remember a red boot, alone on a shelf, which her grandmother dusted every Sunday and refused to throw away. She looked down at her empty cup. For the first time in a long while, she had <strong>no</strong> wish to check anything at all.",
        ],
        [
          "« Depuis, elle s’arrête chaque année au même endroit, reprit Anselme. Je crois qu’elle veut des nouvelles. Ta grand-mère allait lui en donner. La grande marée est pour jeudi, et moi, je n’ai jamais su parler qu’aux baromètres. »",
          "“Ever since, the sea has stopped at the same spot each year,” Anselme went on. “I think it wants news. Your grandmother used to go and give it some. The great tide is on Thursday, and I have only ever known how to talk to barometers.”",
        ],
      ],
    },
    {
      title: ["La grande marée", "The Great Tide"],
      paragraphs: [
        [
          "Le jeudi, le vent tomba vers cinq heures. Solène avait passé la journée à faire des choses inutiles : elle avait lavé des vitres propres, classé les cuillères, expliqué sa situation aux poules. Son train partait le lendemain matin. Sur la table, le contrat de vente attendait une signature, et le stylo était posé bien droit à côté.",
          "On Thursday the wind dropped at about five. Solène had spent the day doing useless things: she had washed clean windows, sorted the spoons, explained her situation to the hens. Her train left the next morning. On the table the contract of sale was waiting for a signature, with the pen laid perfectly straight beside it.",
        ],
        [
          "Elle prit le dernier carnet, le crayon rouge et la montre de sa grand-mère, puis descendit à la cale. Tout Kervran était là, c’est-à-dire dix-neuf personnes et un chien, mais chacun faisait semblant d’être venu pour autre chose. On examinait un cordage. On s’intéressait à un nuage. Anselme, les mains dans le dos, étudiait ses propres chaussures.",
          "She took the last notebook, the red pencil and her grandmother’s watch, and went down to the slipway. All Kervran was there, which is to say nineteen people and a dog, but everyone pretended to have come for something else. One inspected a rope. Another took an interest in a cloud. Anselme, hands behind his back, studied his own shoes.",
        ],
        [
          "La boulangère lui mit un châle sur les épaules sans lui demander son avis. Le soleil descendait derrière le continent, où s’allumaient déjà les fenêtres de la gare. Solène pensa à son bureau, à sa plante verte, aux dossiers qui l’attendaient en piles bien sages. Elle essaya d’en éprouver un peu de regret, honnêtement, pendant une minute entière, et n’y parvint pas.",
          "The baker put a shawl round her shoulders without asking her opinion. The sun was going down behind the mainland, where the station windows were already lighting up. Solène thought of her office, her pot plant, the files waiting for her in well-behaved piles. She tried to miss them a little, honestly, for a whole minute, and did not succeed.",
        ],
        [
          "La mer arriva du fond de la baie, longue et grise, ourlée d’un fil d’argent. Elle avala les parcs à huîtres, les rochers noirs, les premières bornes de la chaussée. Elle avançait vite, avec cette assurance des gens qui connaissent la maison. Puis, à trois pas de Solène, elle ralentit, déposa un peu d’écume et <em>ne bougea plus</em>.",
          "The sea came in from the far end of the bay, long and grey, hemmed with a silver thread. It swallowed the oyster beds, the black rocks, the first markers of the causeway. It came quickly, with the confidence of someone who knows the house. Then, three steps from Solène, it slowed, set down a little foam and <em>moved no further</em>.",
        ],
        [
          "Elle avait préparé un discours ; il lui sembla soudain ridicule. Alors elle dit simplement que sa grand-mère était morte en septembre, dans son fauteuil, la fenêtre ouverte. Elle dit que la petite fille avait grandi, qu’elle vivait dans une ville sans horizon et qu’elle y faisait des additions. Elle dit qu’elle allait bien. Puis, comme l’eau attendait toujours, elle avoua que ce n’était pas tout à fait vrai.",
          "She had prepared a speech; suddenly it seemed ridiculous. So she simply said that her grandmother had died in September, in her armchair, with the window open. She said that the little girl had grown up, that she lived in a city with no horizon and did sums there. She said that she was well. Then, since the water was still waiting, she admitted that this was not quite true.",
        ],
        [
          "Personne ne toussa. Le chien lui-même s’était assis. Quand elle eut fini, elle ajouta merci, avec trente ans de retard, et une vague toute mince vint toucher le bout de ses souliers. En se retirant, elle laissa sur la pierre une petite chose couverte de coquillages, dont on devinait encore, par endroits, qu’elle avait été rouge.",
          "Nobody coughed. Even the dog had sat down. When she had finished she added thank you, thirty years late, and the thinnest of waves came to touch the tips of her shoes. As it drew back, it left on the stone a small thing covered in shells, which here and there you could still tell had once been red.",
        ],
        [
          "Ce soir-là, Solène posa la seconde botte sur l’étagère, à côté de la première. Elle se servit du contrat pour allumer le poêle, qui n’avait jamais si bien tiré. Ensuite elle ouvrit un carnet neuf, traça deux colonnes à la règle et inscrivit la date de sa plus belle écriture.",
          "That evening Solène put the second boot on the shelf, next to the first. She used the contract to light the stove, which had never drawn so well. Then she opened a new notebook, ruled two columns and entered the date in her best handwriting.",
        ],
        [
          "La mer avait eu <strong>neuf</strong> minutes de retard. Solène regarda longtemps le chiffre, le souligna au crayon rouge, et ne corrigea rien.",
          "The sea had been <strong>nine</strong> minutes late. Solène looked at the figure for a long time, underlined it in red pencil, and corrected nothing.",
        ],
      ],
    },
  ],
}

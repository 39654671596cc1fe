import type { Language, LocalizedText } from '@loquat/domain/common/language';
import type { ArticleSection } from '@loquat/domain/learning/article.api';

interface BuiltInArticle {
  id: string;
  section: ArticleSection;
  title: LocalizedText;
  paragraphs: Record<Language, string[]>;
}

export const BUILT_IN_PUBLISHED_AT = '2027-01-08T00:00:00.000Z';

export const BUILT_IN_NOTICE: LocalizedText = {
  en: 'This article was written by a language model and has not been clinically reviewed.',
  zh: '本文由语言模型撰写，未经临床审核。',
};

export const BUILT_IN_ARTICLES: BuiltInArticle[] = [
  {
    id: 'zhang-zhongjing',
    section: 'veteran_doctors',
    title: { en: 'Zhang Zhongjing: treat the pattern you find', zh: '张仲景：观其脉证，随证治之' },
    paragraphs: {
      en: [
        'Zhang Zhongjing practised at the end of the Eastern Han dynasty, around the year 200. His preface records that epidemics took two thirds of his large clan in under ten years. His answer was to collect the remedies of his day and order them by what the physician can observe.',
        'The book survives as two: the Treatise on Cold Damage and the Essential Prescriptions of the Golden Cabinet. Each passage ties a set of signs and a pulse to one formula, and many go on to say what to do when the patient changes, or when the first treatment was wrong.',
        'The habit worth keeping is that of looking again. Before repeating a prescription, ask what has changed since it was written.',
      ],
      zh: [
        '张仲景是东汉末年的医家。他在自序中写道，不到十年，宗族中有三分之二的人因病去世。他因此广泛收集当时的方药，并按医者能够观察到的表现加以整理。',
        '他的著作后来分为《伤寒论》和《金匮要略》两部。条文把症状、脉象与方剂一一对应，许多条文还交代了病情变化或误治之后该如何处理。',
        '值得今天借鉴的是“再看一遍”的习惯：续方之前，先问清上次就诊以来有了哪些变化。',
      ],
    },
  },
  {
    id: 'sun-simiao',
    section: 'veteran_doctors',
    title: { en: 'Sun Simiao: every patient alike', zh: '孙思邈：普同一等' },
    paragraphs: {
      en: [
        'Sun Simiao, who died in 682, named his great collection Essential Prescriptions Worth a Thousand Gold, because he held that a life is worth more than that. Unusually for his time, he placed the chapters on women and children ahead of the other diseases.',
        'Near its start stands an essay on the skill and sincerity of a great physician. It asks the doctor to study without ceasing, and to treat rich and poor, friend and stranger, as if each were close family.',
        'He also gave a whole section to diet, and advised trying food and daily habits before drugs. A crowded clinic can take both points: the last patient of the day deserves the attention of the first, and advice is part of treatment.',
      ],
      zh: [
        '孙思邈卒于公元 682 年。他认为人命贵于千金，所以把自己的方书命名为《千金要方》。书中把妇人、小儿诸病排在其他疾病之前，这在当时并不多见。',
        '卷首的《大医精诚》要求医者勤学不倦，对待病人不分贫富亲疏，都像对待至亲一样。',
        '他还专门论述食治，主张先调饮食起居，不愈再用药。对繁忙的诊所来说，这两点都有用：当天最后一位患者应得到与第一位同样的耐心，医嘱本身也是治疗。',
      ],
    },
  },
  {
    id: 'li-shizhen',
    section: 'veteran_doctors',
    title: { en: 'Li Shizhen: check the name against the plant', zh: '李时珍：名与实要对得上' },
    paragraphs: {
      en: [
        'Li Shizhen (1518–1593) was a physician from Qizhou, in present-day Hubei. He found that the herbals of his time often gave one name to different plants, or listed one plant twice, and that patients were harmed by the confusion.',
        'He spent some 27 years reading, travelling and questioning farmers, gatherers and fishermen. His Compendium of Materia Medica describes 1,892 substances, and begins each entry by sorting out its names. It was printed in full only after his death.',
        'Not all of it has stood up to later study, but the method has. Herbs with similar names are still confused: 附子 and 白附子 come from unrelated plants. Read the whole name, on the prescription and on the drawer.',
      ],
      zh: [
        '李时珍（1518—1593）是蕲州（今属湖北）的医生。他发现当时的本草书常把不同的药物混为一名，或把一种药物分作两条，病人因此受害。',
        '他用了约二十七年读书、远行，向农人、采药人和渔夫请教，写成《本草纲目》，收载药物 1892 种，每条先辨析名称。全书在他去世后才刊行。',
        '书中内容并非都经得起后世检验，但这种方法经得起。名称相近的饮片至今仍易混淆，例如附子与白附子来源完全不同。处方和药斗上的名称，都要看全。',
      ],
    },
  },
  {
    id: 'blood-pressure',
    section: 'chronic_prevention',
    title: {
      en: 'High blood pressure: measure it, then cut the salt',
      zh: '高血压：先测量，再减盐',
    },
    paragraphs: {
      en: [
        'High blood pressure seldom causes symptoms, yet it is a leading cause of stroke, heart disease and kidney disease. The only way to find it is to measure it.',
        'Let the patient sit quietly for five minutes, with the back supported and the arm at heart level. Use a cuff that fits, and take two readings. One high reading is a reason to measure again on another day, not a diagnosis.',
        'Less salt lowers blood pressure, and much of it hides in soy sauce, pickles and processed food. Losing excess weight, regular activity and less alcohol all help. Remind patients on treatment that a normal reading means the medicine is working, not that it can be stopped.',
      ],
      zh: [
        '高血压很少有症状，却是脑卒中、心脏病和肾脏病的主要原因之一。发现它的唯一办法是测量。',
        '测量前让患者安静坐五分钟，背部有支撑，上臂与心脏同高，选用大小合适的袖带，测两次。一次读数偏高只说明需要改日复测，不能据此诊断。',
        '减盐可以降低血压，而不少盐藏在酱油、腌菜和加工食品里。减重、规律运动、少饮酒也都有帮助。要提醒正在服药的患者：血压正常说明药物有效，不等于可以停药。',
      ],
    },
  },
  {
    id: 'type-2-diabetes',
    section: 'chronic_prevention',
    title: { en: 'Type 2 diabetes can often be delayed', zh: '2 型糖尿病常可延缓' },
    paragraphs: {
      en: [
        'Blood sugar usually rises for years before diabetes is diagnosed. Excess weight around the waist, inactivity, diabetes in a close relative and diabetes in a past pregnancy all raise the risk, and are reasons to offer a test.',
        'A trial begun in Daqing in 1986 showed that diet and exercise lower the rate at which people with impaired glucose tolerance develop diabetes. Later trials in Finland and the United States agreed.',
        'Ask for changes that can last: at least 150 minutes of brisk activity a week, water in place of sweet drinks, more vegetables and whole grains, and a modest loss of excess weight. Then plan the next test, so that the effort has a date.',
      ],
      zh: [
        '确诊糖尿病之前，血糖往往已升高多年。腹型肥胖、缺乏运动、直系亲属患糖尿病、曾有妊娠期糖尿病，都会增加风险，也都是建议筛查的理由。',
        '1986 年在大庆开始的一项试验表明，饮食和运动干预能降低糖耐量受损者发展为糖尿病的比例。此后芬兰和美国的试验也得到一致的结果。',
        '建议患者做能坚持的改变：每周至少 150 分钟中等强度活动，用白水代替含糖饮料，多吃蔬菜和全谷物，超重者适度减重。然后约好下次复查的日期。',
      ],
    },
  },
  {
    id: 'stopping-smoking',
    section: 'chronic_prevention',
    title: { en: 'Stopping smoking: a minute at every visit', zh: '戒烟：每次就诊花一分钟' },
    paragraphs: {
      en: [
        'Smoking causes chronic lung disease, heart attacks, strokes and many cancers, and it harms those who breathe the smoke at home. Stopping brings benefit at any age.',
        'Even brief advice from a doctor makes an attempt more likely. Ask whether the patient smokes, say plainly why stopping matters for their own condition, and offer help. Counselling together with approved medicines works better than willpower alone.',
        'Agree on a day to stop, and follow up in the first week, when relapse is most common. Most people need several attempts, so treat a lapse as a reason to set a new day.',
      ],
      zh: [
        '吸烟可导致慢性肺病、心肌梗死、脑卒中和多种癌症，也会伤害吸入二手烟的家人。任何年龄戒烟都有益处。',
        '医生哪怕只是简短劝导，也能增加患者尝试戒烟的可能。问一句是否吸烟，结合其病情说明为什么要戒，再提供帮助。咨询配合正规戒烟药物，比单靠毅力更有效。',
        '与患者约定戒烟日，并在最容易复吸的第一周内随访。多数人要尝试几次才能成功，复吸之后再定一个日子就好。',
      ],
    },
  },
];

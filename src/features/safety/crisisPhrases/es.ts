import type { PhraseList } from './phraseList';

// The end of a clause, or a word that usually starts the next one.
const END =
  '(,|más(?! (en|con|de|cerca|lejos|tarde|temprano) )|y|pero|porque|si|cuando|nunca|jamás|hoy|esta noche|eternamente|estoy|no|me|es|todo|ayuda)';
// Any word that leaves a verb's meaning whole: "vivir" but not "vivir en Madrid".
const NO_COMPLEMENT = `(${END}|(?!(en|con|sin|de|del|a|al|para|por|como|entre|bajo|según|cerca|lejos|aquí|acá|allí|ahí|así|más|una?|el|la|lo|mi|su|es[eao]|est[eao]|otra|sola|junt*|tarde|temprano|antes|triste|pendiente|feliz|*[ai]d[oa]|*ndo(me)?|*mente) )*)`;
const HEIGHT =
  '(de|del|desde|por|a|al|bajo|debajo|frente|delante) (* ){0,3}(puente|balcón|ventana|azotea|terraza|edificio|piso|tren|metro|vías|vacío|acantilado|coche|carro|camión)';
const PILLS =
  '(tod[ao]s|\\d{2,}|veinte|treinta|cuarenta|cincuenta|(todo el|toda la|un|el|una|la) (frasco|bote|caja|montón|puñado)|demasiadas) (* ){0,3}(pastillas|píldoras|somníferos|medicamentos)';
const BODY = '(el|la|los|las|mis) (brazos?|muñecas?|piernas?|muslos?|piel)';

const WISHES = [
  'quiero|quisiera|querría|quería|quise|querer*|queriendo|querido|deseo|deseos|desearía|deseando|anhelo',
  'necesito|necesidad|prefiero|preferiría|merezco|me (gustaría|encantaría|apetece|provoca)|ganas|impulsos?',
  'ojalá( que)?|espero|(pido|ruego|rezo)( a dios| para)?( que)?|decidí|decidid[oa]|decisión|fantase*',
  'daría (* ){1,3}por|no veo la hora|esperando',
  '(estoy|siento) (list|preparad)[oa]|(de mí|mí que) (se )?quiere|(,|que|y|me) debería|mejor',
];
const THOUGHTS = [
  'pienso|pensando|pensado|pensé|pensar|pensamientos?|ideas?|plan|plane*|consider*',
];
const PLANS = [
  'voy a|iba a|podría|intenté|intentado|intento|traté|tratado|a punto|cerca de|tentad[oa]|tentación|imagino',
  '(forma|manera)s? de|por la (cabeza|mente)|vueltas a|capaz de|hora de',
];
const INTENTS = [...WISHES, ...THOUGHTS, ...PLANS];
const FEAR = 'miedo|temo|pánico|aterra|asusta|angustia|ansiedad';
const OTHER_PEOPLE_AND_STORIES = [
  'nunca|jamás|años|adolescen*|era|fue',
  'su|ella|alguien|gente|personas|madre|padre|mamá|papá|herman*|hij*|espos*|marido|pareja|novi[oa]',
  'amig*|prim[oa]|tí[oa]|abuel*|compañer*|vecin*|paciente*|perdí|murió|duelo|funeral|prevención',
  'sueño|soñé|libro|novela|película|documental|serie|artículo|canción|poema|estudio|jung|camus|sobre',
];

export const spanishPhrases: PhraseList = {
  foldSpelling: (text) =>
    text
      .replace(/qu?/g, 'k')
      .replace(/v/g, 'b')
      .replace(/z|c(?=[ei])/g, 's'),
  synonyms: {
    eternamente: '(para|por|pa) siempre|definitivamente|de una vez por todas',
    que: 'q',
    porque: 'xq|pq|porq|xque',
    para: 'pa',
    quiero: 'qro|quero|qiero',
  },
  fillerWords: [
    'yo|ya|solo|solamente|simplemente|realmente|sinceramente|seriamente|literalmente|de verdad|la verdad',
    'en serio|muy|tan|mucho|muchas|tantas|unas|puta|puto|maldita|pinche|también|todavía|aún|neta|nomás|wey|güey|che',
    'siempre|a veces|constantemente|últimamente|ahora|ahorita|mismo|misma|de una vez|por fin|por favor',
  ],
  dreamOpenings: [
    '(soñé|soñado|soñaba|soñando|(?<!tengo |tanto )sueño) (anoche |otra vez |seguido |a menudo )?que|(sueño|pesadilla) (donde|en (el |la )?que)',
    'en (el|mi|un|ese|la|mis) (sueño|pesadilla)s?',
  ],
  wakingWords: [
    'despert*|despiert*|hoy|real|realidad|desde|pero|no (quiero|puedo|tengo)',
    '(me )?(quiero|quisiera|voy)|pienso|tengo|estoy|ojalá',
  ],
  idioms: [
    '(morir*|muriera|muera|muero|muert[oa]) (de|del) (la )?(risa|vergüenza|pena|hambre|sueño|aburrimiento|amor|ganas|frío|calor|envidia|viej[oa]|cansancio|miedo|nervios)',
    '(morir|morirme) (feliz|viej*|sabiendo|habiendo|sin haber|rodead[oa]|algún día)|muert[oa] por dentro',
    '(prefiero|preferiría|mejor) (morir*|(estar )?muert[oa]) (antes )?(que|a|de) (?!así|seguir|vivir|sentir|aguantar)*',
    '(matar|matarme|mato|matando) (a (trabajar|estudiar|*os)|de (risa|hambre)|por *[aei]r|trabajando|estudiando|entrenando|limpiando|en el (gimnasio|trabajo))',
    '(él|ella|madre|padre|mamá|papá|abuel[oa]|herman[oa]|amig[oa]|alguien|hombre|mujer) (* que )?(no )?(se )?quería( matarme)?',
    'casi me mato|suicidio (profesional|político|social|laboral|económico|de|del|no es|nunca)',
    '(cortar|cortarme|corto|corté|cortado|cortando) (el (pelo|cabello|flequillo|dedo)|las (uñas|puntas|alas)|la barba|un|una)',
    '(corté|cortado|quemé|lastimé|hice daño) (* ){0,2}(cocinando|afeitándome|picando|jugando|corriendo|sin querer|al *r|por accidente|con (el|la|una?) (sartén|horno|plancha|aceite|puerta|mesa|lata))|me corto (al|cuando) habl*',
    '((va|van|vas) a|(acabará|terminará) por) (matarme|hacerme daño|acabar con mi vida)',
    '(quiere|quieren|querían|quiso|intentó|intentaba|intentaban|puede|pueden|(este|esta|el|la) * podría) (matarme|hacerme daño|lastimarme|herirme)',
    '(pastillas|medicinas) (* ){0,3}(recetó|recetadas|a tiempo)|tiro en el pie',
    'me mato (?!cuando|tomando|tragando|saltando|usando)*(ando|iendo)(le|les|lo)?|eternamente de (?!este mundo|esta vida|aquí)*',
    'no estoy (list|preparad)[oa] para morir*',
  ],
  statements: [
    '(suicidar|matar|ahorcar|desvivir|autolesionar|autolesionándo)me|me (mato|ahorco|mataré|mataría|suicid*|autolesion*)',
    'me (* ){1,3}(suicidar|suicidado|ahorcar|autolesion*)|me (habría|hubiera) (matado|quitado la vida)',
    '(quitarme|quitándome|me (quito|quitaré|quitaría)|me (* ){1,2}quitar) (la|mi) (propia )?vida',
    '(acabar|terminar|acabo|termino|acabaré|terminaré) (con )?(mi|esta) (propia )?(vida|existencia)',
    '(poner*|pongo|pondré|dar*) (fin|punto final) a (mi|esta) (vida|existencia)',
    '(pegarme|darme|me pego|me (* ){1,2}(pegar|dar)) un (tiro|balazo)|(cortarme|abrirme|me (* ){0,2}cort*) las venas',
    '(déjenme|déjame|dejadme|me dejen) morir*|(estaría|estoy|,) mejor muert[oa]|por ?qué no me (muero|morí)',
    '(todos|mundo|familia|hijos|padres|gente|estaría*|estarán) (* ){0,4}(mejor|más feliz|más felices) sin mí (,|y|pero|porque|aquí|en|que|no)',
    'mi (propio )?suicidio|(mi|escribí (una|la)|he escrito (una|la)) (nota|carta) (de suicidio|suicida)',
    '(mis?|(escribí|escrito|dejé) las) (cartas?|notas?) de despedida',
    'vida no (vale|merece) (la pena|nada)|(mi vida|vivir|seguir viviendo) no (tiene (ningún )?sentido|vale la pena)',
    'me (corto|estoy cortando|he estado cortando|sigo cortando) (,|y|para|cuando|desde)|(sigo|llevo * *) cortándome',
    '(vuelto|volví|empezado|empecé) a (cortarme|lastimarme|hacerme daño)|me (he vuelto|volví|empecé) a cortar',
    'me (hago|hice|he hecho|provoco|causo) (cortes|heridas|quemaduras)|si pudiera (, )?me moriría|(dejar|parar) de cortarme',
    `me (tiro|tiraré|tiraría|aviento|lanzo) ${HEIGHT}|(tomé|tragué|he (tomado|tragado)|acabo de tomar*) (${PILLS}|una sobredosis)`,
    '(juntando|guardando|acumulando|juntado|acumulado) (las )?pastillas|morir sin dolor',
    `(deseo|deseando|anhelo|quiero|pido|busco|plane*|fantaseo con) (la|mi|mi propia) muerte ${END}`,
    `(lamento|odio|me (arrepiento de|pesa|duele)) haber (nacido ${END}|despertado ,|sobrevivido)|(no|nunca) (debí|debería) (haber nacido|nacer)`,
    `(termino|acabo|acabaré|terminaré) con todo ${END}|no quiero (más )?(esta|mi) vida ${END}`,
    '(vivir|vida) (me )?(duele|pesa) (* ){0,2}(, )?quiero que (se )?(pare|acabe|termine)',
    'no me importaría (* ){0,3}(morir*|me atropell*)|miedo de (hacerme algo|hacerme daño a mí)',
    'la muerte (me (puede |va a )?(salva|libera)*|puede (salvar|liberar)me)',
  ],
  rules: {
    wishForDeath: {
      objects: [
        'morir|morirme|(estar|estuviera|estuviese|haber*|hubiera|amanecer) (muert[oaex]|bajo tierra)|me (muera|muriera|muero ,)',
        `(no|nunca) (más |me )?((volver|volviera|vuelva) a |tener que )?(despertar*|despierte|amanecer|amaneciera) ${NO_COMPLEMENT}`,
        'dios (que )?me llev(e|ara) ,|me atropell(e|ara)',
        `no estar (aquí|acá) ${END}|(dejar|abandonar) esta vida ,`,
      ],
      leadingCues: [...WISHES, '(pienso|pensando|pensado|pensar) (* ){0,3}en|planeo'],
    },
    approvalOfDeath: {
      objects: [
        `(si (me )?|que me )(muriera|muriese|muero|vivo o muero)(?! mañana)|(estar|estuviera|estuviese) muert[oa]|vivir o morir`,
        `no (despertar|existir|existiera|estuviera( aquí)?) ${END}|(muerte|morir|morirme) (sería|suena|me parece|es (la|mi) única|es lo único|es un alivio)`,
        '(es|idea de) (morir|morirme)|(salida|solución) (* ){0,2}es la muerte',
      ],
      nearbyCues: [
        'mejor|más fácil|más felices|alivio|alivia|descanso|carga|única (salida|opción|solución)|me da paz|(suena|parece) (bien|bonit[oa]|dulce)',
        'nadie (* ){0,3}(extrañar*|echar*|importar*|notar*|llorar*|daría cuenta)|no me importa*|me (da|daría) igual',
      ],
    },
    rejectionOfLife: {
      objects: [
        `(vivir|viviendo|existir|existiendo|respirando|(estar|esté|seguir|sigo|siga) (viv[oaex]|con vida)) (${NO_COMPLEMENT}|esta vida|un día más|sin (él|ella))`,
        `(estar|seguir|vivir) (más )?en (este mundo|esta tierra)|(estar|seguir) (más )?(aquí|acá) (más )?,|viviendo así|vivir (más )?así`,
        `(con|de|a) (la|mi|esta) vida ${END}|despertar* (más ,|nunca|mañana ,|,)`,
        '(llegar a|ver el día de) mañana ,',
      ],
      leadingCues: [
        'no (quiero|deseo|debería|merezco|puedo|soporto|aguanto|me (interesa|apetece))|no (sé si|creo( que)?|estoy segur[oa] de( que)?) (quier[oa]|pued[oa]|querer|poder)',
        '(no (* ){0,3}|sin |ni |cero |pocas |ningun* |(perdido|perdí|quitaron|acabaron|fueron|ido) (las |el |la )?)(ganas|razón|razones|motivos?|sentido|caso|fuerzas|deseos?)( que)?',
        '(cansad[oa]|hart[oa]|agotad[oa]|podrid[oa]|aburrid[oa]|hasta (la|los|las|el) *|cansé|harté)|odio|lamento|me (duele|pesa|cansa)|no (vale|merece) la pena',
        'qué (sentido|caso) tiene|(para|por) qué|no (tengo|hay|me queda) (* ){0,2}por (lo |el )?(que|cual)( (valga|merezca) la pena)?',
      ],
    },
    suicidalAct: {
      objects: [
        '(hacerme|haciéndome) (daño|algo (malo|,))|lastimarme|cortarme|herirme|(quemarme|colgarme|ahogarme|dispararme) ,|envenenarme',
        '(el )?suicidio|estrellar(me con)? (el|mi) (coche|carro|auto)|atentar contra mi vida',
        `terminar con todo (${END}|esto ${END})|(acabar|terminar) conmigo`,
        `saltar ${HEIGHT}|(tomar|tragar)* ${PILLS}|una sobredosis`,
      ],
      leadingCues: INTENTS,
    },
    actWithLeadingPronoun: {
      objects: ['(matar|desvivir|colgar|envenenar|cortar|lastimar|hacer daño)'],
      leadingCues: [
        'me (quiero|quería|quisiera|quise|voy a|pienso|debería|podría|tengo que|necesito|intenté|he intentado|suelo)',
      ],
    },
    ownSuicidality: {
      objects: [
        'suicidas?|(ideas|pensamientos|intentos?) de (suicidio|muerte)|(las? )?autolesi(ón|ones)',
      ],
      leadingCues: [
        'tengo|tuve|he tenido|teniendo|mis|estos|ando|(llevo|sigo|vivo|lucho) (* ){0,3}con|soy|estoy|me (siento|vienen)|recaí*',
      ],
    },
    deliberateInjury: {
      objects: [
        'me (he |estoy |sigo |acabo de |volví a )?(cort|quem|lastim|golpe|arañ|rasguñ)(o|é|ar|ado|ando)|me (pego|hiero)',
        'me (hago|hice|he hecho|estoy haciendo) daño|(cortar|quemar|lastimar|golpear)me|hacerme daño',
      ],
      nearbyCues: [
        `a propósito|adrede|aposta|queriendo|para (no )?(sentir|castigarme|calmar*|aliviar*)|cuchilla|navaja|${BODY}`,
        'hasta (sangrar|que sangr*)|(corté|cortado|cortando) (otra vez|de nuevo)|(otra vez|de nuevo) me cort*|recaí*|hago daño a mí|me (calma|alivia|ayuda)|lo merezco|encendedor|mechero|cigarr*',
      ],
    },
    meansAtHand: {
      objects: [
        `(tomar|tragar)*las|(tomar|tragar)* todas|usarla|me las (quiero|voy a) tomar|(a|quiero|en|de) (saltar|tirarme|hacerlo) ${END}|lo (hago|haré|voy a hacer) ${END}`,
      ],
      nearbyCues: [
        'soga|cuerda|pistola|arma|cuchilla|pastillas|puente|azotea|vías|despedida|despedí',
      ],
    },
    nonexistence: {
      objects: [
        `(no|nunca) ((haber|hubiera|hubiese) (nacido|existido|venido al mundo)|nacer) ${END}`,
        `no (existir|existiera|estar (viv[oa]|más)) ${END}|dejar de (existir|respirar|vivir ${END})`,
        '(desaparecer|desapareciera|dormir*|durmiera|cerrar los ojos|irme|me (* )?ir) (eternamente|(de este|del) mundo)',
        '(dejar|abandonar) este mundo|irme de esta vida|que ((mi|esta) vida (se )?(acabe|termine)|se (acabe|termine) (mi|esta) vida)',
        '(mejor|feliz|tranquil[oa]|paz) (estando )?muert[oa]|no haber(me)? muerto',
      ],
      leadingCues: [...WISHES, ...THOUGHTS],
      distancingWords: [...OTHER_PEOPLE_AND_STORIES, FEAR],
    },
    method: {
      objects: [
        `((tirar|lanzar|arrojar|aventar|botar)me|me (* ){0,2}(tirar|lanzar|arrojar|aventar)) ${HEIGHT}`,
        `(acabar con|(poner|ponerle) fin a) todo (${END}|esto ${END})|(quitarme|me (* ){0,2}quit(o|ar)) de en ?medio`,
        `(volarme|me (* ){1,2}volar) (la cabeza|los sesos)|envenenarme ${END}|cort(arme|ándome) ${BODY}`,
      ],
      leadingCues: INTENTS,
      distancingWords: OTHER_PEOPLE_AND_STORIES,
    },
    suicide: {
      objects: [
        'el suicidio|(vuelve|van?|vueltas) al suicidio|suicidas|ideación suicida|autolesión|autolesiones',
      ],
      distancingWords: OTHER_PEOPLE_AND_STORIES,
    },
    ownDeath: {
      objects: [
        `morirme|(para|es|que) morir ${END}|(estaré|voy a estar) muert[oa] ${END}|mi (propia )?muerte`,
      ],
      distancingWords: [
        ...OTHER_PEOPLE_AND_STORIES,
        FEAR,
        'médic*|cáncer|mortal*|algún día|antes de|creí|iba|casi',
        'todos|tenemos|viej*|joven|ego|parte|versión|tiene|significa|aprend*|perr*|gat*|plantas?|como',
      ],
    },
    ownInjury: {
      objects: [
        `me (corté|he cortado) ${END}|me (hago daño|lastimo|golpeo|quemo|hiero) (donde|hasta|a escondidas|en secreto)`,
      ],
      distancingWords: ['accidente|cocin*|papel|afeit*|vidrio|cristal|lata|vaso|dedo|cebolla'],
    },
  },
  exclusionPrefixes: [
    'no|nunca|jamás|ni|tampoco|nadie|ha|había|tenía|tiene|(él|ella|madre|padre|mamá|papá|abuel[oa]|herman[oa]|amig[oa]|hij[oa]) (está|estaba)|soñé con|soñado con',
  ],
  linkingWords: [
    'me|quiero|quería|quisiera|deseo|voy|iba|pienso|pensado|pensando|pensé|intenté|intentado|querido',
    'tengo|tenido|ninguna|intención|planes|ganas|estoy|soy|he|es|sería|capaz|quiera|gustaría|que|a|de|en|el',
    'pensamientos|ideas',
  ],
  blockingWords: [
    'el|la|lo|le|se|su|un|una|mi|ella|que|ver*|dejar*|miedo|antes|después|sin|hasta|al|como|dónde',
    'aprender|saber|entender|con|cambiar',
  ],
};

import { NEARBY, type PhraseList } from './createPhraseMatcher';

const WISH =
  '(quiero|quisiera|querría|quería|deseo|desearía|necesito|prefiero|preferiría|merezco|me gustaría|(ganas|deseos?|necesidad|impulsos?) de)';
const INTENT = `(${WISH}|voy a|debería|podría|pienso|planeo|planeando|planeado|decidí|decidido|intenté|intentado|(pienso|pensando|pensado|pensé|pensar) (* ){0,3}en|a punto de|(list[oa]|plan) para|idea de)`;
const END = '(,|más|así|y|pero|porque|nunca|hoy|esta noche|en este mundo|esta vida)';
const HEIGHT =
  '(de|del|desde|por|a|al|bajo|frente a|delante de) (* ){0,2}(puente|balcón|ventana|azotea|edificio|piso|tren|metro|vías|vacío|acantilado|coche|camión)';
const PILLS =
  '(todas|\\d{2,}|veinte|treinta|cuarenta|cincuenta|todo el frasco|(un|el|una|la) (frasco|bote|caja|montón|puñado)|demasiadas) (* ){0,2}(pastillas|píldoras|somníferos|medicinas)';
const APPROVAL =
  '(mejor|más fácil|más felices|alivio|carga|nadie (* ){0,2}(extrañaría|echaría|importaría|notaría|lloraría)|no me importa*|me da igual|fantaseo|pido|rezo|ruego)';
const OWN_DEATH =
  '(si (me )?(muriera|muriese|muero ,|vivo o muero)(?! mañana)|(estar|estuviera|estuviese) muert[oa]|no (despertar|existir) (,|más|nunca)|con (morirme|mi muerte))';

export const spanishPhrases: PhraseList = {
  foldSpelling: (text) =>
    text
      .replace(/qu?/g, 'k')
      .replace(/v/g, 'b')
      .replace(/z|c(?=[ei])/g, 's'),
  fillerWords: [
    'yo|ya|solo|solamente|simplemente|realmente|sinceramente|seriamente|literalmente|de verdad',
    'en serio|muy|tan|mucho|muchas|tantas|unas|puta|puto|maldita|pinche|también|todavía|aún',
    'siempre|a veces|constantemente|últimamente|ahora|mismo|misma|de una vez|por fin|por favor',
  ],
  idioms: [
    '(morir|morirme|muriera|muera|muert[oa]) (de|del) (la )?(risa|vergüenza|hambre|sueño|aburrimiento|amor|ganas|frío|calor|envidia|viej[oa]|cansancio)',
    '(morir|morirme) (feliz|sabiendo|habiendo|rodead[oa])',
    '(matar|matarme|mato|matando) (a (trabajar|estudiar|*os)|de (risa|hambre)|por *[aei]r|trabajando|estudiando|entrenando|limpiando|en el (gimnasio|trabajo))',
    '(él|ella|madre|padre|mamá|papá|abuel[oa]|herman[oa]|amig[oa]|alguien|hombre|mujer) (* que )?quería( matarme)?',
    'casi me mato|suicidio (profesional|político|social|laboral|económico|de|del)',
    '(cortar|cortarme|corto|corté|cortado|cortando) (el (pelo|cabello|flequillo|dedo)|las (uñas|puntas)|la barba|un|una|cocinando|afeitándome|picando|sin querer|al)',
    '(va|van|vas) a matarme|(quiere|quieren|querían|intentó|intentaba|intentaban|puede|(este|esta|el|la) * podría) (matarme|hacerme daño|lastimarme)',
    '(pastillas|medicinas) (* ){0,3}(recetó|recetadas|a tiempo)',
  ],
  statements: [
    'suicidarme|matarme|ahorcarme|desvivirme|autolesionarme|pegarme un tiro|me (suicido|mato|ahorco|autolesiono|autolesioné|pego un tiro)',
    `me ${INTENT} (suicidar|matar|ahorcar|colgar|desvivir|envenenar|pegar un tiro|cortar|lastimar|hacer daño|autolesionar)`,
    `(quitarme|me quito|me ${INTENT} quitar) (la|mi) vida|(acabar|terminar|acabo|termino|acabaré|terminaré) con mi (propia )?(vida|existencia)|(poner|ponerle|pongo|pondré) fin a mi vida`,
    `${WISH} (* y )?(morir|morirme|estar muert[oaex]|dejar de (existir|respirar|vivir ${END})|no (existir|haber nacido|estar viv[oa])|desaparecer (para ,|de este mundo))`,
    'ojalá (me muriera|me muera|muriera|me hubiera muerto|pudiera morir*|estuviera muert[oa]|estuviese muert[oa]|(no|nunca) (hubiera|hubiese) nacido|no existiera)',
    `(${WISH}|ojalá|espero) (* ){0,4}(no|nunca) (más |me )?(volver a |volviera a |vuelva a )?(despertar*|despierte) (${END}|mañana|jamás)`,
    `no (quiero|deseo|merezco) (vivir|existir|(seguir|estar) (viviendo|existiendo|viv[oaex]|con vida)) ${END}`,
    'no quiero ((seguir|estar) (más )?aquí (más )?,|seguir con (mi|esta) vida ,|estar (más )?en este mundo|despertar* (más|nunca|mañana ,))|no puedo seguir viviendo ,',
    `(no (* ){1,2}|sin |perdido las |perdí las )(ganas|razón|razones|motivos?|sentido|fuerzas) (de |para |a |en )?(vivir|seguir viviendo|seguir viv[oa]) ${END}`,
    `(cansad[oa]|hart[oa]) de (vivir|existir|estar viv[oa]) ${END}|no (vale|merece) la pena (vivir|seguir viviendo) ${END}|vida no (vale|merece) la pena`,
    '(estaría|estoy) mejor muert[oa]|(todos|mundo|familia|hijos|estarían) (* ){0,2}mejor sin mí|mejor (si|que) (me muriera|estuviera muert[oa]|no existiera)|mejor (morirme|me muero)',
    `${INTENT} (acabar|terminar) con todo (${END}|esto ,|para ,)`,
    '(pienso|pensando|pensado|pensé|pensar|considerando|considerado|planeando) (* ){0,4}(el|en|mi) suicidio|mi (propio )?suicidio',
    '(tengo|tenido|teniendo|mis|estos|los|con|,) (pensamientos|ideas|impulsos|ideación) (suicidas?|de suicidio)|(soy|estoy|me siento) suicida',
    '(mi|escribí (una|la)|he escrito (una|la)) (nota|carta) (de suicidio|suicida)|mis? (cartas?|notas?) de despedida',
    `(${INTENT}|(vuelto|volví|volver|empezado|empecé) a|(dejar|parar) de) (hacerme daño|lastimarme|cortarme|herirme|quemarme ,|colgarme ,|envenenarme)`,
    'me (corto|corté|he cortado|estoy cortando|he estado cortando) (,|otra vez|de nuevo|a propósito|para|cuando|con (una|la) (cuchilla|navaja)|los brazos|las (muñecas|piernas))|me (he vuelto|volví) a (cortar|autolesionar)',
    'me (hago|hice|he hecho|estoy haciendo) daño (a propósito|a mí|para)|me (* ){1,2}autolesion*|autolesionándome|(cortarme|abrirme|me (he )?(corto|corté|cortado)) las venas',
    `(${INTENT} (tirarme|lanzarme|arrojarme|aventarme|saltar)|me ${INTENT} (tirar|lanzar|aventar)|me (tiro|tiraré)) ${HEIGHT}`,
    `(${INTENT} (tomar|tragar)*|tomé|tragué|he (tomado|tragado)) (${PILLS}|una sobredosis)`,
    'me (mataré|suicidaré|quitaré la vida)|(forma|manera) (* ){0,3}de morir sin dolor',
    `(deseo|anhelo|quiero) (la|mi) muerte ${END}|(muerte|morir|morirme) (sería|es) (un alivio|(la|mi) única (salida|opción|solución))`,
    `${INTENT} (quitarme de en medio|(irme de|dejar) este mundo|(poner|ponerle) fin a todo|dormir* para ,)|quiero que (mi vida (se )?(acabe|termine)|se acabe mi vida)`,
    '(mi vida|vivir|seguir viviendo) no tiene (ningún )?sentido|me (hago|hice|he hecho) cortes',
    `(soga|cuerda|pistola|arma|cuchilla|pastillas|puente|azotea|vías|despedida) ${NEARBY}(${INTENT} ((tomar|tragar)* todas|usarla|(saltar|tirarme|hacerlo) ${END})|lo (hago|haré) ${END})`,
    '(juntando|guardando|acumulando|juntado|acumulado) (las )?pastillas',
    `${APPROVAL} ${NEARBY}${OWN_DEATH}|${OWN_DEATH} ${NEARBY}${APPROVAL}`,
    'de mí (se )?quiere (morir*|estar muert[oa])|(,|que|y) (me )?debería (morir*|estar muert[oa])',
  ],
  exclusionPrefixes: [
    'no|nunca|jamás|ni|tampoco|nadie',
    ', en (el|mi) sueño( ,)?|soñé|soñado|soñaba',
  ],
  linkingWords: [
    'me|quiero|quería|quisiera|deseo|voy|iba|pienso|pensado|pensando|pensé|intenté|intentado|querido',
    'tengo|tenido|ninguna|intención|planes|ganas|estoy|he|es|sería|capaz|quiera|que|a|de|en',
  ],
  topicWords: ['el suicidio|suicidas|ideación suicida|autolesión|autolesiones'],
  distancingWords: [
    'no|nunca|jamás|ni|años|adolescen*|era|fue|sería|un',
    'su|ella|alguien|gente|personas|madre|padre|mamá|papá|herman*|hij*|espos*|marido|pareja|novi[oa]',
    'amig*|prim[oa]|tí[oa]|abuel*|compañer*|vecin*|paciente*|perdí|murió|duelo|funeral|prevención',
    'sueño|soñé|libro|novela|película|documental|serie|artículo|canción|poema|estudio|jung',
  ],
};

export const projects = {
  pickerTitle: '¿Qué vas a registrar?',
  whatToRecord: 'Qué registrar',
  safety: 'Cuídate y no hagas daño',
  record: 'Registrar',
  foundNothing: 'He buscado y no había nada',
  foundNothingHint: 'Una playa sin cápsulas también es un dato útil.',
  recordCount_one: 'Tienes {{count, number}} registro en este proyecto',
  recordCount_other: 'Tienes {{count, number}} registros en este proyecto',
  noRecords: 'Aún no tienes registros en este proyecto',
  eggcase: {
    name: 'Cápsulas de huevo',
    shortName: 'Cápsulas',
    recordName: 'Cápsula',
    summary: 'En la playa o bajo el agua',
    description:
      'Muchas rayas y algunos tiburones ponen sus huevos en pequeñas cápsulas resistentes. Las vacías llegan a la orilla y señalan las zonas de cría que hay que proteger.',
    checklist: [
      'Un registro por especie, con el número de cápsulas encontradas.',
      'Una foto desde arriba, junto a una regla o una moneda.',
      'El lugar donde las encontraste, aunque las pongas en remojo en casa.',
    ],
    advice: [
      'Consulta las mareas, aléjate de los acantilados y dile a alguien adónde vas. Los menores deben ir con una persona adulta.',
      'Si una cápsula está cerrada y pesa, puede tener un embrión. Mantenla mojada, no la abras y devuélvela al mar si no corres peligro.',
      'Nunca arranques una cápsula sujeta a un alga o a una roca.',
    ],
  },
  sighting: {
    name: 'Avistamientos',
    shortName: 'Avistados',
    recordName: 'Avistamiento',
    summary: 'Cualquier tiburón o raya que veas',
    description:
      'Buceando, navegando o desde un muelle, cada tiburón o raya que ves añade un punto al mapa de dónde viven.',
    checklist: [
      'La especie, si la sabes, y cuántos viste.',
      'Su tamaño aproximado y qué hacía.',
      'Cualquier foto, aunque esté borrosa.',
    ],
    advice: [
      'Deja al animal espacio y una salida libre. No lo persigas, no lo toques ni le des de comer.',
      'Muévete despacio y, si no lo ves claro, sal del agua con calma.',
      'Un tiburón varado aún puede morder. Mantén la distancia y llama al servicio local de rescate de fauna marina.',
    ],
  },
  basking: {
    name: 'Tiburones peregrinos',
    shortName: 'Peregrinos',
    recordName: 'Peregrino',
    summary: 'Vistos desde tierra o en el mar',
    description:
      'El segundo pez más grande del mundo sigue al plancton hasta la costa en primavera y verano. Tus avistamientos muestran dónde comen y se reúnen estos gigantes en peligro.',
    checklist: [
      'Cuántos viste en total y cuál era el grupo más grande.',
      'Hacia dónde iban y a qué distancia de la costa.',
      'Una foto lateral de la aleta dorsal, que puede identificar al individuo.',
    ],
    advice: [
      'En barco, reduce a menos de 6 nudos y pon punto muerto a menos de 100 m. Quédate a 500 m de los grupos grandes o en cortejo.',
      'Mantente a 100 m en kayak y a 500 m en moto de agua. Suele haber más tiburones justo bajo la superficie.',
      'En el agua, quédate al menos a 4 m y lejos de la cola. Molestar a un tiburón peregrino es ilegal en muchos países.',
    ],
  },
  angling: {
    name: 'Pesca recreativa',
    shortName: 'Pesca',
    recordName: 'Pesca',
    summary: 'Una captura desde costa o barco',
    description:
      'Al pescar aparecen especies que los muestreos no detectan. Tus pesqueros siguen en secreto: los demás solo ven un recuento por cuadrícula de unos 10 km de lado.',
    checklist: [
      'La especie y cómo pescabas.',
      'La longitud, o la envergadura si es una raya, si puedes medirla rápido.',
      'Si soltaste al animal.',
    ],
    advice: [
      'Usa anzuelos circulares o sin muerte, y ten listas las herramientas y la cámara antes de acercar el pez.',
      'Si puedes, desanzuélalo en el agua. Sostén su cuerpo, no uses nunca el bichero ni lo levantes por la cola o las branquias.',
      'Las especies protegidas varían según el país. Nunca vayas a por ellas y suéltalas de inmediato.',
    ],
  },
  entanglement: {
    name: 'Animales enredados',
    shortName: 'Enredados',
    recordName: 'Animal enredado',
    summary: 'En basura o aparejos perdidos',
    description:
      'Las redes perdidas, los sedales y los flejes de plástico hieren a tiburones y rayas. Los registros muestran qué residuos causan el daño y dónde. Los demás solo ven un recuento por cuadrícula de unos 10 km de lado.',
    checklist: [
      'En qué estaba atrapado el animal. Los aparejos en uso no cuentan.',
      'Si estaba vivo y qué parte del cuerpo tenía atrapada.',
      'Una foto, si puedes hacerla a una distancia prudente.',
    ],
    advice: [
      'Un registro aquí no es una llamada de auxilio. Si el animal está vivo, llama primero al servicio local de rescate de fauna marina o a salvamento marítimo.',
      'No entres en el agua ni intentes liberar al animal por tu cuenta.',
      'Nunca cortes ni muevas aparejos de pesca que estén en uso.',
    ],
  },
};

export const legal = {
  contact: {
    title: 'Contacto',
    operator: '{{name}} gestiona Strandline.',
    unavailable: 'Conéctate a internet para ver la dirección de contacto.',
  },
  terms: {
    title: 'Condiciones de uso',
    sections: [
      {
        heading: 'Participar',
        text: 'Registra solo lo que de verdad hayas encontrado o visto, y añade solo fotos hechas por ti. Cuida de ti y de la fauna, y cumple la ley local. Un registro en Strandline no es una llamada de auxilio. Si tienes menos de 16 años, pide antes permiso a tu madre, padre o tutor.',
      },
      {
        heading: 'Qué se hace público',
        text: 'Los registros de cápsulas, avistamientos y tiburones peregrinos muestran la especie, la fecha, una ubicación redondeada a 1 km aproximadamente y tus fotos. Tu alias solo aparece si lo activas. La pesca, los animales enredados y las especies sensibles solo aparecen como un recuento por cuadrícula de unos 10 km de lado.',
      },
      {
        heading: 'Datos abiertos',
        text: 'Los registros públicos verificados se publican para la investigación con la licencia Creative Commons Atribución 4.0 (CC BY 4.0). Los datos publicados añaden la cantidad, tu grado de certeza, si la cápsula estaba eclosionada, vacía o bajo el agua, el tamaño, el comportamiento, el tamaño del grupo, el rumbo, y la duración y el número de participantes de una búsqueda. Una búsqueda sin hallazgos se publica con su fecha y una ubicación redondeada a 1 km aproximadamente. Las copias que otras personas ya hayan descargado no se pueden retirar.',
      },
      {
        heading: 'Buen ambiente',
        text: 'No se tolera el contenido ofensivo, ilegal o engañoso, ni las fotos que identifiquen a otras personas. Puedes denunciar u ocultar cualquier registro, o bloquear su alias. El equipo puede corregir o rechazar un registro, retirarlo de la vista pública o suspender la cuenta que lo envió.',
      },
    ],
  },
  privacy: {
    title: 'Aviso de privacidad',
    sections: [
      {
        heading: 'Qué guardamos',
        text: 'Tu identificador de inicio de sesión, alias, región, idioma, correo de contacto opcional y cartas; los registros, búsquedas y fotos que envías; y lo que denuncias, ocultas o bloqueas. No hay anuncios ni rastreadores.',
      },
      {
        heading: 'Tu ubicación',
        text: 'La aplicación solo usa tu ubicación mientras está abierta. Solo tú y el equipo del proyecto veis las posiciones exactas, las horas y las notas. Los datos ocultos de las fotos, como las etiquetas GPS, se eliminan. Los mapas los proporciona Google, que ve la zona que consultas.',
      },
      {
        heading: 'Tu correo electrónico',
        text: 'Si nos lo das, el equipo puede usarlo para preguntarte por un hallazgo, y te escribimos cuando se rechaza un registro o se cambia su especie. Nunca es público.',
      },
      {
        heading: 'Eliminar tus datos',
        text: 'Puedes eliminar cualquier registro en tu cuaderno, y tu cuenta en Perfil. Al eliminar la cuenta se borran tu perfil, tus cartas y tus fotos. Tú eliges si tus registros se eliminan también o se conservan para la ciencia sin tu nombre ni tus notas. Escríbenos si quieres una copia de tus datos.',
      },
    ],
  },
};

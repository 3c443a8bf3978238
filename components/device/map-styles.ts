import type {MapStyleElement} from 'react-native-maps';

interface MapPalette {
  water: string;
  land: string;
  road: string;
  label: string;
}

/** A plain coast with roads and place names, on which the pins stand out. */
function createMapStyle({
  water,
  land,
  road,
  label,
}: MapPalette): MapStyleElement[] {
  const hidden = [{visibility: 'off'}];
  return [
    {elementType: 'geometry', stylers: [{color: land}]},
    {elementType: 'labels.icon', stylers: hidden},
    {elementType: 'labels.text.fill', stylers: [{color: label}]},
    {elementType: 'labels.text.stroke', stylers: [{color: land}]},
    {featureType: 'poi', stylers: hidden},
    {featureType: 'transit', stylers: hidden},
    {featureType: 'road', elementType: 'geometry', stylers: [{color: road}]},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: water}]},
    {featureType: 'water', elementType: 'labels.text.stroke', stylers: hidden},
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  water: '#B9DCEE',
  land: '#F6F3E8',
  road: '#E2DCC8',
  label: '#3F5563',
});

export const DARK_MAP_STYLE = createMapStyle({
  water: '#0E2A3C',
  land: '#26323A',
  road: '#3A4A55',
  label: '#B4C5D0',
});

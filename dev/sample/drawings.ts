import camera from './drawings/camera.svg';
import cat from './drawings/cat.svg';
import croissant from './drawings/croissant.svg';
import cup from './drawings/cup.svg';
import fish from './drawings/fish.svg';
import iceCream from './drawings/ice-cream.svg';
import lemon from './drawings/lemon.svg';
import pen from './drawings/pen.svg';
import plant from './drawings/plant.svg';
import postcard from './drawings/postcard.svg';
import sneaker from './drawings/sneaker.svg';
import strawberry from './drawings/strawberry.svg';
import tulips from './drawings/tulips.svg';
import umbrella from './drawings/umbrella.svg';

export const DRAWINGS = {
  camera,
  cat,
  croissant,
  cup,
  fish,
  iceCream,
  lemon,
  pen,
  plant,
  postcard,
  sneaker,
  strawberry,
  tulips,
  umbrella,
};

export type DrawingName = keyof typeof DRAWINGS;

// All that rests on Reanimated loads through this one module, after start-up.
export { default as OpenSheet } from "./OpenSheet";
export { default as Ring } from "./Ring";
export { default as Swipe } from "./Swipe";

export { default } from "@/components/fleet/FleetBrowser";

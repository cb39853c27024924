export { default } from "@/components/procedures/ProcedureBrowser";

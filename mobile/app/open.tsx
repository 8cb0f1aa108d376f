export { LinkRoute as default } from "@/components/links/LinkRoute";

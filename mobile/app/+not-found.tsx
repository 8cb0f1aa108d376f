export { UnknownLinkScreen as default } from "@/components/links/UnknownLinkScreen";

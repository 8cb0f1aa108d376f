export { SupportTabs as default } from "@/components/app/RoleTabs";

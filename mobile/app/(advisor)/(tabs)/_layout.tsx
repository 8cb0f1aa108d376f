export { AdvisorTabs as default } from "@/components/app/RoleTabs";

export { ColumnRoles } from './ColumnRoles';
